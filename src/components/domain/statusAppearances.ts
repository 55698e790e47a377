import Ban from 'lucide-react-native/icons/ban';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CheckCheck from 'lucide-react-native/icons/check-check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import CirclePlus from 'lucide-react-native/icons/circle-plus';
import CircleX from 'lucide-react-native/icons/circle-x';
import Clock from 'lucide-react-native/icons/clock';
import Eye from 'lucide-react-native/icons/eye';
import Globe from 'lucide-react-native/icons/globe';
import Moon from 'lucide-react-native/icons/moon';
import PackageCheck from 'lucide-react-native/icons/package-check';
import Phone from 'lucide-react-native/icons/phone';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Send from 'lucide-react-native/icons/send';
import Signature from 'lucide-react-native/icons/signature';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Undo2 from 'lucide-react-native/icons/undo-2';

/** Each key is also the catalogue key of the label, under `status`. */
export const statusAppearances = {
  'request.pending': { tone: 'warning', icon: Clock },
  'request.approved': { tone: 'success', icon: CircleCheck },
  'request.declined': { tone: 'neutral', icon: CircleX },
  'event.draft': { tone: 'neutral', icon: CircleDashed },
  'event.quoted': { tone: 'warning', icon: Send },
  'event.contracted': { tone: 'info', icon: Signature },
  'event.confirmed': { tone: 'success', icon: CircleCheck },
  'event.completed': { tone: 'neutral', icon: CheckCheck },
  'event.cancelled': { tone: 'danger', icon: Ban },
  'document.draft': { tone: 'neutral', icon: CircleDashed },
  'document.sent': { tone: 'info', icon: Send },
  'document.viewed': { tone: 'info', icon: Eye },
  'document.signed': { tone: 'success', icon: Signature },
  'payment.pending': { tone: 'warning', icon: Clock },
  'payment.paid': { tone: 'success', icon: CircleCheck },
  'payment.failed': { tone: 'danger', icon: CircleAlert },
  'payment.refunded': { tone: 'neutral', icon: Undo2 },
  'package.published': { tone: 'success', icon: Globe },
  'package.draft': { tone: 'neutral', icon: CircleDashed },
  'purchaseOrder.draft': { tone: 'neutral', icon: CircleDashed },
  'purchaseOrder.sent': { tone: 'info', icon: Send },
  'purchaseOrder.received': { tone: 'success', icon: PackageCheck },
  'lead.new': { tone: 'neutral', icon: CirclePlus },
  'lead.contacted': { tone: 'info', icon: Phone },
  'lead.quoted': { tone: 'warning', icon: Send },
  'lead.won': { tone: 'success', icon: CircleCheck },
  'lead.lost': { tone: 'neutral', icon: CircleX },
  'sync.queued': { tone: 'warning', icon: RefreshCw },
  'sync.synced': { tone: 'success', icon: CircleCheck },
  'sync.failed': { tone: 'danger', icon: CircleAlert },
  'flag.allergy': { tone: 'danger', icon: TriangleAlert },
  'flag.sameDayConflict': { tone: 'warning', icon: CalendarClock },
  'flag.overnight': { tone: 'notice', icon: Moon },
  'flag.costIncomplete': { tone: 'warning', icon: CircleAlert },
  'flag.notVerified': { tone: 'warning', icon: CircleAlert },
  'flag.pendingSync': { tone: 'warning', icon: RefreshCw },
} as const;

export type StatusKey = keyof typeof statusAppearances;
