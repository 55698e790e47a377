export { ClientList } from './components/ClientList';
