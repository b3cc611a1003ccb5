import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Button } from '../../ui/button';
import { IconCircle } from '../../ui/icon';
import type { IconName } from '../../ui/icon-set';
import { ProgressBar } from '../../ui/progress';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';

export interface StepContent {
  icon: IconName;
  title: string;
  message: string;
  actionLabel: string;
  body?: ReactNode;
}

interface OnboardingStepProps {
  content: StepContent;
  stepIndex: number;
  stepCount: number;
  isBusy: boolean;
  onContinue: () => void;
}

export function OnboardingStep({
  content,
  stepIndex,
  stepCount,
  isBusy,
  onContinue,
}: OnboardingStepProps): ReactElement {
  return (
    <Screen>
      <View style={styles.frame}>
        <ProgressBar
          fraction={(stepIndex + 1) / stepCount}
          label={`Step ${stepIndex + 1} of ${stepCount}`}
        />
        <ScrollView
          key={stepIndex}
          alwaysBounceVertical={false}
          contentContainerStyle={{ flexGrow: 1 }}
        >
          <View style={styles.content}>
            <View style={styles.introduction}>
              <IconCircle icon={content.icon} size={content.body ? 72 : 112} />
              <Text variant="display" role="heading" isCentered>
                {content.title}
              </Text>
              <Text color="muted" isCentered>
                {content.message}
              </Text>
            </View>
            {content.body}
          </View>
        </ScrollView>
        <Button label={content.actionLabel} isDisabled={isBusy} onPress={onContinue} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create((theme, runtime) => ({
  frame: {
    flex: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: 520,
    gap: theme.space.sm,
    padding: theme.space.lg,
    paddingBottom: runtime.insets.bottom + theme.space.lg,
  },
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: theme.space.xl,
    paddingVertical: theme.space.lg,
  },
  introduction: { alignItems: 'center', gap: theme.space.lg, paddingHorizontal: theme.space.sm },
}));
