import { listImports } from '@latchway/shared/contracts/imports';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import { Section } from '@/components/layout';
import { ListRow } from '@/components/list-row';
import { Pill } from '@/components/pill';
import { QueryState, Skeleton } from '@/components/states';
import { useCall } from '@/lib/api';
import { useTranslation } from '@/lib/text';
import { formatDateTime } from '@/lib/time';
import { UndoButton } from './undo-button';

export function PastImports() {
  const { t } = useTranslation('imports');
  const query = useCall(listImports, {});
  if (query.data?.items.length === 0) return null;
  return (
    <Section title={t('past.title')} gap="none">
      <QueryState query={query} skeleton={<Skeleton rows={1} />}>
        {({ items }) =>
          items.map(({ id, fileName, created, createdAt, undoneAt }) => (
            <ListRow
              key={id}
              icon={FileSpreadsheet}
              title={fileName ?? t('past.unnamed')}
              subtitle={`${t('past.keys', { count: created })} · ${formatDateTime(createdAt)}`}
              action={
                undoneAt ? (
                  <Pill label={t('past.undone')} />
                ) : (
                  <UndoButton id={id} count={created} />
                )
              }
            />
          ))
        }
      </QueryState>
    </Section>
  );
}
