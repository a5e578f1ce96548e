import { FOB_KINDS, type FobKind } from '@latchway/shared/contracts/fobs';
import { Segmented } from '@/components/chips';
import { useTranslation } from '@/lib/text';

export function FobKindChoice(props: { value: FobKind; onChange: (kind: FobKind) => void }) {
  const { t } = useTranslation('fobs');
  const options = FOB_KINDS.map((value) => ({ value, label: t(`kind.${value}`) }));
  return <Segmented label={t('kind.label')} options={options} {...props} />;
}
