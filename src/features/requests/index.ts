export { NoteCard } from './components/NoteCard';
export { OrderDetails } from './components/OrderDetails';
export type { AnswersBody } from './questionnaire/answers';
export { Questionnaire } from './questionnaire/Questionnaire';
export { OrderSkeleton } from './components/OrderSkeleton';
