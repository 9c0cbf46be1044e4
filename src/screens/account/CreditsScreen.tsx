import type { ReactElement } from 'react';

import { CreditRow } from '../../components/account/CreditRow';
import { SettingsSection } from '../../components/account/SettingsSection';
import { FormScreen } from '../../components/common/FormScreen';
import { StackHeader } from '../../components/common/StackHeader';
import { CREDIT_SECTIONS } from '../../data/credits';

export function CreditsScreen(): ReactElement {
  return (
    <FormScreen header={<StackHeader title="Credits" />}>
      {CREDIT_SECTIONS.map(({ title, credits }) => (
        <SettingsSection key={title} title={title}>
          {credits.map((credit) => (
            <CreditRow key={credit.url} credit={credit} />
          ))}
        </SettingsSection>
      ))}
    </FormScreen>
  );
}
