import {findText} from '../previewPage';
import {setUpPreview} from '../setUpPreview';

const openApp = setUpPreview();

test('acceptance 2: twenty nights that end in a recovery of 25 show Rest', async () => {
  const page = await openApp({scenario: 'lowRecovery'});

  expect(await page.getByTestId('metric-recovery').innerText()).toBe('25');
  expect(await findText(page, /^(Hard|Easy|Rest)$/)).toBe('Rest');
});
