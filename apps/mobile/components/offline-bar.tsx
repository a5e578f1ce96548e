import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { Icon } from './icon';
import { Row } from './layout';
import { Text } from './text';
import { makeStyles, space } from './theme';

export function OfflineBar() {
  const { t } = useTranslation('kit');
  const styles = useStyles();
  return (
    <Row role="status" gap="sm" justify="center" style={styles.bar}>
      <Icon icon={WifiOff} size={16} tone="neutral" />
      <Text variant="label" tone="neutral">
        {t('offline')}
      </Text>
    </Row>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  bar: { paddingVertical: space.sm, paddingHorizontal: space.lg, backgroundColor: colors.fill },
}));
