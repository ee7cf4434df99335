import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../constants/colors.ts';
import { radius, space } from '../../constants/layout.ts';
import { dismissNotice, useNotices } from '../../services/push/notices.store.ts';
import { useOpenAlert } from '../hooks/useAlerts.ts';
import { Icon } from './Icon.tsx';
import { IconButton } from './IconButton.tsx';
import { Tappable } from './Tappable.tsx';
import { Text } from './Text.tsx';

/** A push in a browser. It stays above the screen until it is opened or closed. */
export function PushNotice() {
  const { t } = useTranslation();
  const openAlert = useOpenAlert();
  const [push] = useNotices();
  if (!push) return null;

  return (
    <View role="alert" testID="push" style={styles.notice}>
      <Tappable
        label={`${push.title}. ${push.body}`}
        style={styles.open}
        onPress={() => {
          dismissNotice(push);
          openAlert(push);
        }}
      >
        <Icon name="notifications" color="amber" />
        <View style={styles.words}>
          <Text variant="strong" color="onPrimary">
            {push.title}
          </Text>
          <Text variant="small" color="onPrimary" numberOfLines={2}>
            {push.body}
          </Text>
        </View>
      </Tappable>
      <IconButton
        icon="close"
        color="onPrimary"
        label={t('common.close')}
        onPress={() => dismissNotice(push)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    margin: space.sm,
    marginBottom: 0,
    borderRadius: radius.card,
    backgroundColor: colors.text,
  },
  open: { flex: 1, flexDirection: 'row', gap: space.md, padding: space.md, paddingRight: 0 },
  words: { flex: 1 },
});
