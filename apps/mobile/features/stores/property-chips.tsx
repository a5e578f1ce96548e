import { listProperties } from '@latchway/shared/contracts/properties';
import House from 'lucide-react-native/icons/house';
import { ScrollView } from 'react-native';
import { Chip } from '@/components/chips';
import { Row } from '@/components/layout';
import { useCall } from '@/lib/api';

const MOST_OFFERED = 12;

/** A host is often nowhere near their properties, so each is one tap away. */
export function PropertyChips({
  selectedId,
  onChoose,
}: {
  selectedId?: string;
  onChoose: (id: string) => void;
}) {
  const { data } = useCall(listProperties, { limit: MOST_OFFERED });
  const located = data?.items.filter(({ lat }) => lat !== null) ?? [];
  if (located.length === 0) return null;
  return (
    <Row>
      <ScrollView horizontal showsHorizontalScrollIndicator={false}>
        <Row gap="sm">
          {located.map(({ id, name }) => (
            <Chip
              key={id}
              icon={House}
              label={name}
              selected={id === selectedId}
              onPress={() => onChoose(id)}
            />
          ))}
        </Row>
      </ScrollView>
    </Row>
  );
}
