export { NotificationPermissionNotice } from './components/NotificationPermissionNotice';
export { NotificationsLink } from './components/NotificationsLink';
