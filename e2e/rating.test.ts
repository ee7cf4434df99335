import { expect, it } from 'vitest';
import { blightPhoto, sharedMissing } from '../apps/api/testing/samples.ts';
import { grantOperator } from '../apps/api/src/users/grants.ts';
import { diagnose } from './support/actions.ts';
import { useTrial } from './support/trial.ts';

const trial = useTrial();

it.skipIf(sharedMissing)(
  'acceptance 4: a correction outlasts a restart and shows in Admin',
  async () => {
    const grower = await trial.openGrower();
    const { page, tap, choose, type, see, t } = grower;
    await diagnose(grower, blightPhoto());
    await choose('Correct');
    await see('Thank you');

    await choose('Incorrect');
    await type('Search the causes', 'ALTERNÁRIA');
    await choose('Early blight');
    await type('Note (optional)', 'The lab found rings');
    await grower.expectAccessible();
    await tap('Save');
    await see('You said: Early blight');

    await page.reload();
    await grower.openTab('History');
    await tap(/^Late blight/);
    await see('You said: Early blight');
    expect(await grower.control('radio', 'Incorrect').isChecked()).toBe(true);

    const operator = await trial.openGrower();
    await grantOperator(trial.server.context, { email: operator.api.email, revoke: false });
    await operator.page.reload();
    await operator.openTab('Settings');
    await operator.tap(t('admin.title'));
    await operator.see('The lab found rings');
    await operator.see('Early blight');
  },
);
