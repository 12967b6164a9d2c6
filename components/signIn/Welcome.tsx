import { type ReactElement, useState } from 'react';
import { Image, StyleSheet } from 'react-native';
import { BucketBadge } from '@/components/buckets/bucketLook';
import { orToast } from '@/components/forms/act';
import { LegalPage, type LegalText } from '@/components/legal/LegalPage';
import { PRIVACY } from '@/components/legal/privacy';
import { TERMS } from '@/components/legal/terms';
import { Button } from '@/components/ui/Button';
import { Column, Row } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Heading, Text } from '@/components/ui/Text';
import { BUCKET_NAMES, BUCKETS } from '@/core/features/buckets/buckets';
import { useIsLocal } from '@/src/api/useIsLocal';
import { signInWith, useSession } from '@/src/store/session';
import { useToday } from '@/src/store/today';
import { space } from '@/src/theme/scales';
import { CodeForm } from './CodeForm';
import { EmailForm } from './EmailForm';
import { StoreSignIn } from './StoreSignIn';

export default function Welcome(): ReactElement {
  const isLocal = useIsLocal();
  const ending = useSession((state) => state.ending);
  const today = useToday();
  const [{ email, sent }, setStep] = useState({ email: '', sent: false });
  const [openingSample, setOpeningSample] = useState(false);
  const [reading, setReading] = useState<LegalText | null>(null);

  const openSample = (): void => {
    setOpeningSample(true);
    void orToast(signInWith('/auth/sample', { day: today })).finally(() => setOpeningSample(false));
  };

  if (reading) return <LegalPage {...reading} onClose={() => setReading(null)} />;
  if (sent)
    return (
      <CodeForm
        email={email}
        submitLabel="Sign in"
        onCode={(code) => signInWith('/auth/verify', { email, code })}
        onBack={() => setStep({ email, sent: false })}
      />
    );
  return (
    <Screen>
      <Column center style={styles.brand}>
        <Image source={require('@/assets/icon.png')} alt="" aria-hidden style={styles.icon} />
        <Heading level={1} variant="title" center>
          Teen Budget Planner
        </Heading>
        <Text tone="muted" center>
          Split every paycheck four ways, and always know what’s safe to spend.
        </Text>
        <Row wrap gap="section" style={styles.buckets}>
          {BUCKETS.map((bucket) => (
            <Column key={bucket} center gap="xs">
              <BucketBadge bucket={bucket} />
              <Text variant="tab" tone="muted">
                {BUCKET_NAMES[bucket]}
              </Text>
            </Column>
          ))}
        </Row>
      </Column>
      {ending === 'deleted' && (
        <Notice
          icon="trash-outline"
          title="This account was deleted"
          body="Nothing of it is left on this device."
        />
      )}
      {ending === 'expired' && (
        <Notice
          icon="log-in-outline"
          title="Please sign in again"
          body="Anything you hadn’t sent yet goes through when you’re back in the same account."
        />
      )}
      <Column>
        <EmailForm email={email} onSent={(to) => setStep({ email: to, sent: true })} />
        <StoreSignIn />
        {isLocal && (
          <Button
            kind="secondary"
            icon="eye-outline"
            label="Look around with sample data"
            busy={openingSample}
            onPress={openSample}
          />
        )}
      </Column>
      <Column center gap="xs" style={styles.smallPrint}>
        <Text variant="caption" tone="muted" center>
          For ages 13 and up. This app is a budgeting tool. It gives no financial, investment or tax advice.
        </Text>
        <Row>
          {[TERMS, PRIVACY].map((page) => (
            <Button key={page.title} small kind="quiet" label={page.title} onPress={() => setReading(page)} />
          ))}
        </Row>
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  brand: { paddingTop: 48, paddingHorizontal: space.md },
  icon: { width: 76, height: 76, borderRadius: 22 },
  buckets: { justifyContent: 'center', marginTop: space.sm },
  smallPrint: { marginTop: 'auto' },
});
