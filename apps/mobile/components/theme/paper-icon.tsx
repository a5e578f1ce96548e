import Calendar from 'lucide-react-native/icons/calendar';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Clock from 'lucide-react-native/icons/clock';
import Keyboard from 'lucide-react-native/icons/keyboard';
import Pencil from 'lucide-react-native/icons/pencil';
import X from 'lucide-react-native/icons/x';
import { Icon, type Glyph } from '../icon';

/** The icons that Paper's date and time pickers ask for by name. */
const GLYPHS: Record<string, Glyph> = {
  calendar: Calendar,
  'calendar-blank': Calendar,
  'chevron-down': ChevronDown,
  'chevron-left': ChevronLeft,
  'chevron-right': ChevronRight,
  'chevron-up': ChevronUp,
  'clock-outline': Clock,
  close: X,
  'keyboard-outline': Keyboard,
  'menu-down': ChevronDown,
  'menu-up': ChevronUp,
  pencil: Pencil,
  'pencil-outline': Pencil,
};

/** Stands in for Paper's icon font, which weighs 590 KB. */
export function PaperIcon({ name, size, color }: { name: string; size: number; color?: string }) {
  const glyph = GLYPHS[name];
  return glyph ? <Icon icon={glyph} size={size} color={color} /> : null;
}
