import { listSupportLog, type SupportLogEntry } from '@latchway/shared/contracts/support-desk';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import { useState } from 'react';
import { ListRow } from '@/components/list-row';
import { SearchField, useDebounced } from '@/components/search-field';
import { Empty } from '@/components/states';
import { Table } from '@/components/table';
import { Text } from '@/components/text';
import { AdminScreen } from '@/features/admin/admin-screen';
import { usePagedCall } from '@/lib/api';
import { useTranslation } from '@/lib/text';
import { formatDateTime } from '@/lib/time';

/** What agents looked up and did, for the operator. */
export function SupportLogScreen() {
  const { t } = useTranslation('support');
  const [search, setSearch] = useState('');
  const q = useDebounced(search.trim());
  const log = usePagedCall(listSupportLog, { q }, { secret: true, keepPrevious: true });
  const actOf = ({ act }: SupportLogEntry) => t(`log.acts.${act}`);
  const timeOf = ({ at }: SupportLogEntry) => formatDateTime(at);
  return (
    <AdminScreen section="supportLog" scroll={false}>
      <SearchField label={t('log.search')} value={search} onChange={setSearch} maxLength={100} />
      <Table
        query={log}
        columns={[
          { key: 'at', title: t('log.when'), cell: timeOf },
          { key: 'agent', title: t('log.agent'), cell: ({ agentName }) => agentName },
          { key: 'act', title: t('log.act'), cell: actOf },
          { key: 'store', title: t('lookUp.store'), cell: ({ storeName }) => storeName },
          {
            key: 'detail',
            title: t('log.detail'),
            flex: 2,
            cell: ({ detail }) => <Text>{detail}</Text>,
          },
        ]}
        phoneRow={(entry) => (
          <ListRow
            title={`${actOf(entry)} · ${entry.agentName}`}
            subtitle={[timeOf(entry), entry.storeName].filter(Boolean).join(' · ')}
          >
            <Text variant="small">{entry.detail}</Text>
          </ListRow>
        )}
        empty={<Empty icon={ScrollText} title={t('inbox.empty')} message={t('log.emptyHint')} />}
      />
    </AdminScreen>
  );
}
