import { useState, type ReactElement } from 'react';

import { ListRow, OptionSheet, type TintedIcon } from '@/components/shared/ui';
import { useActions } from '@/hooks/useActions';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useRecords } from '@/hooks/useRecords';
import { LANGUAGE_OPTIONS } from '@/lib/language';
import type { Settings } from '@/types';

interface PreferenceRowProps<Key extends keyof Settings> {
  settingKey: Key;
  icon: TintedIcon;
  title: string;
  options: readonly { value: Settings[Key]; label: string }[];
}

function PreferenceRow<Key extends keyof Settings>({
  settingKey,
  icon,
  title,
  options,
}: PreferenceRowProps<Key>): ReactElement {
  const { saveSettings } = useActions();
  const value = useRecords(({ settings }) => settings[settingKey]);
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        icon={icon}
        title={title}
        subtitle={options.find((option) => option.value === value)?.label}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={title}
          options={options}
          value={value}
          onSelect={(selected) => saveSettings({ [settingKey]: selected })}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

export function LanguageRow(): ReactElement {
  const { t } = useLocalizer();
  return (
    <PreferenceRow
      settingKey="language"
      icon={{ name: 'translate', tone: 'pee' }}
      title={t('settings.language')}
      options={[{ value: null, label: t('settings.sameAsPhone') }, ...LANGUAGE_OPTIONS]}
    />
  );
}

export function AppearanceRow(): ReactElement {
  const { t } = useLocalizer();
  return (
    <PreferenceRow
      settingKey="appearance"
      icon={{ name: 'theme-light-dark', tone: 'night' }}
      title={t('settings.appearance')}
      options={[
        { value: 'system', label: t('settings.sameAsPhone') },
        { value: 'light', label: t('settings.light') },
        { value: 'dark', label: t('settings.dark') },
      ]}
    />
  );
}
