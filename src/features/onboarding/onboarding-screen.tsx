import { useEffect, useState, type ReactElement } from 'react';
import { BackHandler } from 'react-native';
import type { Goal } from '../../db/schema/profile';
import { announceMessage } from '../../ui/announce-message';
import { saveOrShowError } from '../../ui/toast';
import { useApp } from '../use-app';
import { AUTHORISED_USE_NOTICE } from './authorised-use';
import { GoalPicker } from './goal-picker';
import { OnboardingStep, type StepContent } from './onboarding-step';
import { PERMISSION_REASONS } from './permission-reasons';

interface Step extends StepContent {
  complete?: () => unknown;
}

export function OnboardingScreen(): ReactElement | null {
  const app = useApp();
  const [stepIndex, setStepIndex] = useState(0);
  const [isBusy, setIsBusy] = useState(false);
  const [goals, setGoals] = useState<Goal[]>([]);
  const [noticeAcceptedAt, setNoticeAcceptedAt] = useState<Date | null>(null);

  const steps: Step[] = [
    {
      icon: 'activity',
      title: 'What brings you here?',
      message:
        'Pick any that apply, and those tools come first. There is no account, no advertising and no tracking.',
      actionLabel: 'Continue',
      body: <GoalPicker goals={goals} onChange={setGoals} />,
    },
    {
      icon: 'shield-check',
      title: 'Use it with permission',
      message: AUTHORISED_USE_NOTICE,
      actionLabel: 'I understand',
      complete: () => setNoticeAcceptedAt(new Date(app.ports.clock.now())),
    },
    // App Review requires a neutral "Continue", and no way to skip, before a permission prompt.
    {
      ...PERMISSION_REASONS.localNetwork,
      icon: 'radar',
      actionLabel: 'Continue',
      complete: () => app.network.requestLocalNetwork(),
    },
    {
      ...PERMISSION_REASONS.location,
      icon: 'wifi',
      actionLabel: 'Continue',
      complete: () => app.network.requestLocation(),
    },
  ];
  const step = steps[stepIndex];
  const nextStep = steps[stepIndex + 1];

  useEffect(() => {
    if (stepIndex === 0) return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      setStepIndex(stepIndex - 1);
      return true;
    });
    return () => subscription.remove();
  }, [stepIndex]);

  async function completeStep(): Promise<void> {
    setIsBusy(true);
    // A permission request that fails must not trap the user here. The tools ask again.
    await Promise.allSettled([step?.complete?.()]);
    if (nextStep) {
      setStepIndex(stepIndex + 1);
      announceMessage(nextStep.title);
    } else if (noticeAcceptedAt) {
      await saveOrShowError(app.profile.completeOnboarding(goals, noticeAcceptedAt));
    }
    setIsBusy(false);
  }

  if (!step) return null;
  return (
    <OnboardingStep
      content={step}
      stepIndex={stepIndex}
      stepCount={steps.length}
      isBusy={isBusy}
      onContinue={() => void completeStep()}
    />
  );
}
