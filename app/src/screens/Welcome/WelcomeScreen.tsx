import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Image } from 'react-native';
import logo from '../../assets/logo.png';
import { AppText } from '../../components/shared/AppText';
import { Entrance } from '../../components/shared/Entrance';
import { Screen } from '../../components/shared/Screen';
import { ScrollBody } from '../../components/shared/ScrollBody';
import { useCapabilities } from '../../hooks/useAccount';
import { AddressStep } from './AddressStep';
import { CodeStep } from './CodeStep';
import { useEmailSignIn } from './hooks/useEmailSignIn';
import { styles } from './Welcome.styles';

export default function WelcomeScreen(): ReactNode {
  const { t } = useTranslation();
  const signIn = useEmailSignIn();
  const mailbox = useCapabilities().data?.mailInTerminal ? 'terminal' : 'inbox';
  const email = signIn.sentTo;

  return (
    <Screen>
      <ScrollBody>
        <Entrance style={styles.hero}>
          <Image source={logo} aria-hidden style={styles.logo} />
          <AppText variant="display" level={1} isCentred>
            {email ? t(`welcome.${mailbox}.title`) : t('welcome.promise')}
          </AppText>
          <AppText variant="message" color="secondary" isCentred>
            {email ? t(`welcome.${mailbox}.text`, { email }) : t('welcome.pitch')}
          </AppText>
        </Entrance>
        <Entrance order={2}>
          {email ? <CodeStep email={email} signIn={signIn} /> : <AddressStep signIn={signIn} />}
        </Entrance>
      </ScrollBody>
    </Screen>
  );
}
