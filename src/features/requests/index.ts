export { NoteCard } from './components/NoteCard';
export { OrderDetails } from './components/OrderDetails';
export { Questionnaire } from './questionnaire/Questionnaire';
