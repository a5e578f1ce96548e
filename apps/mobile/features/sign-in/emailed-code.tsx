import { useEffect, useState } from 'react';
import { Banner } from '@/components/banner';
import { Button } from '@/components/button';
import { CodeInput } from '@/components/code-input';
import { Row, Stack } from '@/components/layout';
import { Text } from '@/components/text';
import { TARGET } from '@/components/theme';
import { toast } from '@/components/toast';
import { ApiError, reasonOf } from '@/lib/api';
import { useTranslation } from '@/lib/text';

const RESEND_AFTER_MS = 30_000;

/** Counts by the clock, since timers stop while the person is away in their mail app. */
function useCountdown(duration: number) {
  const [now, setNow] = useState(Date.now);
  const [endsAt, setEndsAt] = useState(now + duration);
  useEffect(() => {
    if (now >= endsAt) return;
    const tick = setTimeout(() => setNow(Date.now()), 1000);
    return () => clearTimeout(tick);
  }, [now, endsAt]);
  return {
    seconds: Math.max(0, Math.round((endsAt - now) / 1000)),
    restart() {
      setNow(Date.now());
      setEndsAt(Date.now() + duration);
    },
  };
}

interface EmailedCodeProps {
  onCode: (code: string) => Promise<unknown>;
  onResend: () => Promise<unknown>;
  /** What a local server takes in place of the emailed code. */
  localCode?: string;
}

/** Six boxes that submit themselves, and a timed resend. */
export function EmailedCode({ onCode, onResend, localCode }: EmailedCodeProps) {
  const { t } = useTranslation('sign-in');
  const [code, setCode] = useState('');
  const [isBusy, setBusy] = useState(false);
  const [error, setError] = useState<unknown>();
  const countdown = useCountdown(RESEND_AFTER_MS);
  const canRetry = error instanceof ApiError && error.isUnsettled && code.length === 6;

  async function attempt(action: () => Promise<unknown>) {
    setBusy(true);
    setError(undefined);
    try {
      await action();
    } catch (failure) {
      setError(failure);
      // A code that never reached the server is kept, so that one tap tries it again.
      if (failure instanceof ApiError && !failure.isUnsettled) setCode('');
    } finally {
      setBusy(false);
    }
  }
  const submit = (digits: string) => void attempt(() => onCode(digits));
  const resend = () =>
    attempt(async () => {
      await onResend();
      setCode('');
      countdown.restart();
      toast.success(t('code.resent'));
    });

  return (
    <Stack>
      <CodeInput
        label={t('code.label')}
        value={code}
        onChange={(digits) => {
          setCode(digits);
          setError(undefined);
        }}
        onComplete={submit}
        error={error && !canRetry ? reasonOf(error) : null}
        autoFocus
      />
      {canRetry && (
        <Banner
          tone="danger"
          message={error.reason}
          action={<Button compact label={t('kit:retry')} onPress={() => submit(code)} />}
        />
      )}
      <Row style={{ minHeight: TARGET }}>
        {countdown.seconds > 0 && !isBusy ? (
          <Text tone="muted">{t('code.resendIn', { seconds: countdown.seconds })}</Text>
        ) : (
          <Button
            compact
            variant="secondary"
            label={t(countdown.seconds > 0 ? 'code.checking' : 'code.resend')}
            loading={isBusy}
            onPress={resend}
          />
        )}
      </Row>
      {localCode ? <Banner tone="info" message={t('code.local', { localCode })} /> : null}
    </Stack>
  );
}
