import { useEffect, useState, type PropsWithChildren } from 'react';
import { Opening, OpeningFailed } from '../components/startup/Opening';
import { startServices, type Services } from '../services/startServices';
import type { OpenOptions } from '../types/repository';
import { usePlatform } from './PlatformContext';
import { createRequiredContext } from './requiredContext';
import { useSettingsStore } from './SettingsContext';

const [ServicesContext, useServices] =
  createRequiredContext<Services>('ServicesProvider');

export { useServices };

/** Shows its children once the notebook is open. */
export function ServicesProvider({ children }: PropsWithChildren) {
  const platform = usePlatform();
  const settings = useSettingsStore();
  const [attempt, setAttempt] = useState<OpenOptions>({});
  const [outcome, setOutcome] = useState<{
    services?: Services;
    error?: unknown;
  }>();

  useEffect(() => {
    const starting = startServices(platform, settings, attempt).then(
      services => ({ services }),
      error => ({ services: undefined, error }),
    );
    setOutcome(undefined);
    starting.then(setOutcome);
    return () => {
      starting.then(({ services }) => services?.stop());
    };
  }, [platform, settings, attempt]);

  if (outcome?.services) {
    return (
      <ServicesContext value={outcome.services}>{children}</ServicesContext>
    );
  }
  return outcome ? (
    <OpeningFailed error={outcome.error} onRetry={setAttempt} />
  ) : (
    <Opening />
  );
}
