import type { Page } from '@latchway/shared/contracts/fields';
import type { Person } from '@latchway/shared/contracts/network';
import User from 'lucide-react-native/icons/user';
import UserMinus from 'lucide-react-native/icons/user-minus';
import { useState } from 'react';
import { IconButton } from '@/components/button';
import { ListRow } from '@/components/list-row';
import { ConfirmSheet } from '@/components/sheet';
import { QueryState, Skeleton, type QuerySource } from '@/components/states';
import { Text } from '@/components/text';
import { useTranslation } from '@/lib/text';

interface PeopleListProps {
  query: QuerySource<Page<Person>>;
  /** Someone who can't be removed from here. */
  keptId?: string;
  onRemove: (userId: string) => void;
}

export function PeopleList({ query, keptId, onRemove }: PeopleListProps) {
  const { t } = useTranslation('admin');
  const [leaving, setLeaving] = useState<Person>();
  return (
    <>
      <QueryState query={query} skeleton={<Skeleton rows={1} />}>
        {({ items }) =>
          items.length === 0 ? (
            <Text tone="muted">{t('people.none')}</Text>
          ) : (
            items.map((person) => (
              <ListRow
                key={person.id}
                icon={User}
                title={person.name}
                subtitle={person.email}
                action={
                  person.id !== keptId && (
                    <IconButton
                      icon={UserMinus}
                      variant="text"
                      label={t('people.remove', { email: person.email })}
                      onPress={() => setLeaving(person)}
                    />
                  )
                }
              />
            ))
          )
        }
      </QueryState>
      {leaving && (
        <ConfirmSheet
          visible
          destructive
          title={t('people.confirmTitle', { name: leaving.name })}
          message={t('people.confirmMessage')}
          confirmLabel={t('people.confirm')}
          onClose={() => setLeaving(undefined)}
          onConfirm={() => {
            onRemove(leaving.id);
            setLeaving(undefined);
          }}
        />
      )}
    </>
  );
}
