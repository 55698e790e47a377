import type { PackageOffer, Prefill, PrefilledCourse, QuestionnaireSubmissionRequest } from '@/api';
import type { Language } from '@/i18n';

export type AnswersBody = Omit<QuestionnaireSubmissionRequest, 'leadId' | 'sourceEventId'>;
/** The request body, in which each course also lists the dishes to choose from. */
export type Answers = Required<Omit<AnswersBody, 'courses'>> & { courses: PrefilledCourse[] };

const UNNAMED_COURSE = { name: '', isMealChoice: false, selectionCount: null, dishes: [], recipeIds: [] };

export function buildAnswers(prefill: Partial<Prefill>, defaultLanguage: Language): Answers {
  return {
    packageId: prefill.package?.id ?? '',
    pricePerHead: prefill.pricePerHead ?? '',
    courses: prefill.courses ?? [],
    date: prefill.date ?? '',
    serviceTime: prefill.serviceTime ?? '',
    headcount: prefill.headcount ?? NaN,
    dietary: prefill.dietary ?? '',
    endClient: prefill.endClient ?? '',
    venue: prefill.venue ?? '',
    contactName: prefill.contactName ?? '',
    contactEmail: prefill.contactEmail ?? '',
    contactPhone: prefill.contactPhone ?? '',
    language: prefill.language ?? defaultLanguage,
  };
}

/** Chooses every included dish of `offer`, and keeps the choices of `previousCourses` that it still offers. */
export function buildCourses(offer: PackageOffer, previousCourses: PrefilledCourse[]): PrefilledCourse[] {
  const chosenIds = previousCourses.flatMap((course) => course.recipeIds);
  const courses = offer.courses.map((course) => ({
    ...course,
    recipeIds: course.dishes.map(({ id }) => id).filter((id) => !course.selectionCount || chosenIds.includes(id)),
  }));
  // An unpublished package can have no dishes, and the owner needs a course to add some to.
  return courses.length > 0 ? courses : [UNNAMED_COURSE];
}

/** Chooses the only offer for `answers` that have no package. */
export function preselectOffer(answers: Answers, offers: PackageOffer[]): Answers {
  const [offer, secondOffer] = offers;
  if (answers.packageId || !offer || secondOffer) {
    return answers;
  }
  const { id: packageId, pricePerHead } = offer.package;
  return { ...answers, packageId, pricePerHead, courses: buildCourses(offer, []) };
}

export function buildAnswersBody(answers: Answers): AnswersBody {
  const courses = answers.courses.map(({ name, isMealChoice, recipeIds }) => ({ name, isMealChoice, recipeIds }));
  return { ...answers, courses, pricePerHead: answers.packageId ? answers.pricePerHead : undefined };
}
