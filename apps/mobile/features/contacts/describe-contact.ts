import type { Contact } from '@latchway/shared/contracts/contacts';
import HardHat from 'lucide-react-native/icons/hard-hat';
import House from 'lucide-react-native/icons/house';
import Landmark from 'lucide-react-native/icons/landmark';
import Sparkles from 'lucide-react-native/icons/sparkles';
import User from 'lucide-react-native/icons/user';
import { t } from '@/lib/text';

const ICONS = {
  tenant: House,
  contractor: HardHat,
  cleaner: Sparkles,
  landlord: Landmark,
  other: User,
};

/** A contact as a list row shows it. */
export const describeContact = ({ name, kind, phone, email }: Contact) => ({
  icon: ICONS[kind],
  title: name,
  subtitle: [t(`contacts:kinds.${kind}`), phone ?? email].filter(Boolean).join(' · '),
});
