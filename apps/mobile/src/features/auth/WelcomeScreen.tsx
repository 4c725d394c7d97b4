import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { FadeUp } from '../../components/FadeUp';
import { Logo } from '../../components/Logo';
import { MarkedText } from '../../components/MarkedText';
import { Notice } from '../../components/Notice';
import { Picture } from '../../components/Picture';
import { Screen } from '../../components/Screen';
import { Row, Spacer } from '../../components/Stack';
import { Text } from '../../components/Text';
import { DISCLAIMER } from '../../lib/disclaimer';
import { useRoom } from '../../lib/use-room';
import { radius, space, themedStyles } from '../../theme';
import { useSignOutReason } from './auth-context';

export function WelcomeScreen(): ReactElement {
  const navigation = useNavigation();
  const styles = useStyles();
  const isAmple = useRoom() === 'ample';
  const footer = (
    <>
      <Button label="Konto erstellen" onPress={() => navigation.navigate('Register')} />
      <Button kind="secondary" label="Anmelden" onPress={() => navigation.navigate('SignIn')} />
    </>
  );
  return (
    <Screen footer={footer}>
      <View style={isAmple && styles.logo}>
        <Logo />
      </View>
      {useSignOutReason() === 'deleted' && (
        <Notice kind="success" text="Ihr Konto und Ihre Daten sind gelöscht." />
      )}
      <Spacer />
      <TwoRegisters isAmple={isAmple} />
      <FadeUp order={2}>
        <Text
          level={1}
          variant={isAmple ? 'title' : 'subheading'}
          centered
          style={isAmple && styles.headline}
        >
          Sicher sprechen – von der Aufnahme bis zur Übergabe
        </Text>
        <Text variant={isAmple ? 'body' : 'small'} ink="muted" centered>
          Ihr Training für die Fachsprachenprüfung Pflege. Die App ist komplett auf Deutsch.
        </Text>
      </FadeUp>
      <Spacer />
      <Text variant="caption" ink="muted" centered>
        {DISCLAIMER}
      </Text>
    </Screen>
  );
}

/** The same complaint, as the patient says it and as the team does. */
function TwoRegisters({ isAmple }: { isAmple: boolean }): ReactElement {
  const styles = useStyles();
  const [size, variant] = isAmple ? ([84, 'body'] as const) : ([44, 'caption'] as const);
  return (
    <Card tone="brand" style={isAmple && styles.scene}>
      <FadeUp>
        <Row gap="sm">
          <Picture name="old-woman-light" size={size} />
          <View style={[styles.bubble, styles.fromLeft]}>
            <MarkedText variant={variant} mark="schlecht Luft">
              „Ich bekomme so schlecht Luft.“
            </MarkedText>
          </View>
        </Row>
      </FadeUp>
      <FadeUp order={1}>
        <Row gap="sm" style={styles.answer}>
          <View style={[styles.bubble, styles.fromRight]}>
            <MarkedText variant={variant} mark="Dyspnoe">
              „Frau Brandt klagt über Dyspnoe.“
            </MarkedText>
          </View>
          <Picture name="woman-health-worker-medium-dark" size={size} />
        </Row>
      </FadeUp>
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  logo: { paddingTop: space.xxl },
  headline: { paddingTop: space.sm },
  scene: { borderRadius: radius.banner, paddingVertical: space.xxl, gap: space.xl },
  answer: { justifyContent: 'flex-end' },
  bubble: {
    flexShrink: 1,
    padding: space.md,
    borderRadius: 18,
    borderWidth: 2,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  fromLeft: { borderTopLeftRadius: 6 },
  fromRight: { borderTopRightRadius: 6 },
}));
