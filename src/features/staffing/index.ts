export { StaffTab } from './components/StaffTab';
export { UnconfirmedBadge } from './components/UnconfirmedBadge';
export { useActiveStaff } from './hooks/useActiveStaff';
export { useFormatShiftTimes } from './hooks/useFormatShiftTimes';
export { useOwnShifts } from './hooks/useOwnShifts';
