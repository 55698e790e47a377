def build_course(name, *recipes, is_meal_choice=False):
    return {"name": name, "isMealChoice": is_meal_choice, "recipeIds": [recipe.id for recipe in recipes]}


def list_dish_names(request_or_event):
    return list(request_or_event.dishes.values_list("recipe__name", flat=True))
