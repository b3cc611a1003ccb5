import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { Button } from '../../ui/button';
import { Card, Section } from '../../ui/card';
import { ChoiceChips } from '../../ui/chips';
import { ConfirmSheet } from '../../ui/confirm-sheet';
import { Screen, ScreenTitle, ScrollColumn } from '../../ui/screen';
import { Text } from '../../ui/text';
import { saveOrShowError } from '../../ui/toast';
import { AUTHORISED_USE_NOTICE } from '../onboarding/authorised-use';
import { GoalPicker } from '../onboarding/goal-picker';
import { SubscriptionCard } from '../paywall/subscription-card';
import { useApp } from '../use-app';

const THEME_OPTIONS = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
] as const;

const PING_INTERVAL_OPTIONS = [200, 500, 1000, 2000, 5000].map((intervalMs) => ({
  value: String(intervalMs),
  label: `${intervalMs / 1000} s`,
}));

export const SettingsScreen = observer(function SettingsScreen() {
  const app = useApp();
  const { profile } = app;
  const [isClearOpen, setIsClearOpen] = useState(false);
  return (
    <Screen>
      <ScrollColumn>
        <ScreenTitle title="Settings" />
        <Section title="Subscription">
          <SubscriptionCard />
        </Section>
        <Section title="Preferences">
          <Card>
            <ChoiceChips
              label="Theme"
              options={THEME_OPTIONS}
              value={profile.theme}
              onChange={(theme) => void saveOrShowError(profile.update({ theme }))}
            />
            <ChoiceChips
              label="Default ping interval"
              options={PING_INTERVAL_OPTIONS}
              value={String(profile.pingIntervalMs)}
              onChange={(value) =>
                void saveOrShowError(profile.update({ pingIntervalMs: Number(value) }))
              }
            />
          </Card>
        </Section>
        <Section title="Show first on Home">
          <GoalPicker
            goals={profile.goals}
            onChange={(goals) => void saveOrShowError(profile.update({ goals }))}
          />
        </Section>
        <Section title="Authorised use">
          <Card>
            <Text>{AUTHORISED_USE_NOTICE}</Text>
          </Card>
        </Section>
        <Section title="Your data">
          <Card>
            <Text>
              History, favourites and device names are kept on this phone only. There is no account,
              and nothing tracks you.
            </Text>
            <Button
              label="Clear all data"
              icon="trash"
              variant="danger"
              onPress={() => setIsClearOpen(true)}
            />
          </Card>
        </Section>
      </ScrollColumn>
      <ConfirmSheet
        isDestructive
        isOpen={isClearOpen}
        title="Clear all data?"
        message="History, favourites, saved devices and settings are deleted for good, and the widget is emptied. Your purchases stay."
        confirmLabel="Delete everything"
        onConfirm={() => void saveOrShowError(app.clearAllData())}
        onClose={() => setIsClearOpen(false)}
      />
    </Screen>
  );
});
