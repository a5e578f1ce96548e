import { router } from 'expo-router';
import type { ComponentProps, ReactNode } from 'react';
import { Chips } from '@/components/chips';
import { Screen } from '@/components/screen';
import { useTranslation } from '@/lib/text';

const SECTIONS = {
  stores: '/admin',
  requests: '/admin/requests',
  occupancy: '/admin/occupancy',
  prices: '/admin/prices',
  team: '/admin/team',
  supportLog: '/admin/support-log',
} as const;
type SectionName = keyof typeof SECTIONS;

interface AdminScreenProps extends Pick<ComponentProps<typeof Screen>, 'actions' | 'scroll'> {
  section: SectionName;
  children: ReactNode;
}

/** One section of the console, under the row that leads to the others. */
export function AdminScreen({ section, children, ...screen }: AdminScreenProps) {
  const { t } = useTranslation('admin');
  const options = (Object.keys(SECTIONS) as SectionName[]).map((value) => ({
    value,
    label: t(`section.${value}`),
  }));
  return (
    <Screen wide title={t('title')} {...screen}>
      <Chips
        label={t('title')}
        options={options}
        value={section}
        onChange={(name) => router.replace(SECTIONS[name])}
      />
      {children}
    </Screen>
  );
}
