import type { Account, Notification } from '@/api';
import { navigationRef } from '@/navigation';

/** Reminders are scheduled on the device and have no Notification row. */
type NotificationTarget = { kind: Notification['kind'] | 'shift_reminder' | 'prep_reminder'; targetId: string };
/** The `data` of a local notification. */
export type PressData = NotificationTarget & { userId: string; notificationId?: string };

const EVENT_TAB_BY_KIND = {
  contract_signed: 'docs',
  send_failed: 'docs',
  payment_received: 'payments',
  allergy_alert: 'allergens',
  event_cancelled: 'overview',
  shift_assigned: 'staff',
  shift_changed: 'staff',
  shift_cancelled: 'staff',
  shift_overlap: 'staff',
  shift_reminder: 'staff',
} as const;

export function openNotificationTarget({ kind, targetId }: NotificationTarget, role: Account['role']): void {
  if (kind === 'request_received' || kind === 'request_decided') {
    navigationRef.navigate(role === 'booker' ? 'BookingDetail' : 'RequestDetail', { requestId: targetId });
  } else if (kind === 'prep_reminder') {
    navigationRef.navigate('PrepTaskDetail', { taskId: targetId });
  } else if (kind === 'order_send_failed') {
    navigationRef.navigate('PurchaseOrder', { orderId: targetId });
  } else if (role === 'booker') {
    navigationRef.navigate('Tabs', { screen: 'Events' }, { pop: true });
  } else if (role !== 'crew') {
    navigationRef.navigate('EventDetail', { eventId: targetId, tab: EVENT_TAB_BY_KIND[kind] });
  } else if (kind === 'shift_cancelled' || kind === 'event_cancelled') {
    navigationRef.navigate('Tabs', { screen: 'Shifts' }, { pop: true });
  } else {
    navigationRef.navigate('CrewEvent', { eventId: targetId });
  }
}
