import { type EventDetail, type ServedDish } from '@/api';

/** A dish of the menu itself, as opposed to the recipe of an extra charge. */
export type MenuDish = ServedDish & { dishId: string };

export function listMenuDishes(event: EventDetail): MenuDish[] {
  return event.dishes.filter((dish): dish is MenuDish => dish.dishId !== null);
}

export function listCourseNames(dishes: MenuDish[]): string[] {
  return [...new Set(dishes.map(({ courseName }) => courseName))];
}
