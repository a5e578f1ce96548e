import { dismissChecklist, getChecklist } from '@latchway/shared/contracts/account';
import X from 'lucide-react-native/icons/x';
import { Button, IconButton } from '@/components/button';
import { Card } from '@/components/card';
import { Tick } from '@/components/checkbox';
import { Row, Stack } from '@/components/layout';
import { Progress } from '@/components/progress';
import { Text } from '@/components/text';
import { WaitingInvitations } from '@/features/invitations/waiting-invitations';
import { useAction, useCall } from '@/lib/api';
import { useSession } from '@/lib/session';
import { useTranslation } from '@/lib/text';
import { stepsFor, type Step } from './steps';

/** Invitations that wait, and the first steps until they are done or dismissed. */
export function GettingStarted() {
  const roles = useSession((session) => session.user?.roles);
  const progress = useCall(getChecklist, {}).data;
  const steps = roles && progress && !progress.isDismissed ? stepsFor(roles, progress) : [];
  const next = steps.find((step) => !step.isDone);
  return (
    <>
      <WaitingInvitations />
      {next && <StepList steps={steps} next={next} />}
    </>
  );
}

function StepList({ steps, next }: { steps: Step[]; next: Step }) {
  const { t } = useTranslation('onboarding');
  const dismiss = useAction(dismissChecklist);
  const done = steps.filter((step) => step.isDone).length;
  const progress = t('steps.progress', { done, total: steps.length });
  return (
    <Card gap="lg">
      <Row>
        <Stack gap="none" fill>
          <Text variant="subheading" level={2}>
            {t('steps.title')}
          </Text>
          <Text variant="small" tone="muted">
            {progress}
          </Text>
        </Stack>
        <IconButton
          icon={X}
          variant="text"
          label={t('steps.dismiss')}
          onPress={() => dismiss.mutate({})}
        />
      </Row>
      <Progress label={progress} value={done / steps.length} tone="success" />
      {steps.map((step) => (
        <Row key={step.name} align="flex-start">
          <Tick round checked={step.isDone} />
          <Stack gap="sm" fill>
            <Text
              variant={step === next ? 'strong' : 'body'}
              tone={step === next ? undefined : 'muted'}
            >
              {t(`steps.${step.name}.name`)}
            </Text>
            {step === next && (
              <>
                <Text variant="small" tone="muted">
                  {t(`steps.${step.name}.hint`)}
                </Text>
                <Row>
                  <Button
                    compact
                    variant="accent"
                    label={t(`steps.${step.name}.action`)}
                    href={step.route}
                  />
                </Row>
              </>
            )}
          </Stack>
        </Row>
      ))}
    </Card>
  );
}
