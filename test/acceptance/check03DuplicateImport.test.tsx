import {screen} from '@testing-library/react-native';
import {createDays} from '../card/fixtures';
import {buildCardFile} from '../support/cardBuilder/buildCardFile';
import {importThroughPicker} from '../support/importFlow';
import {createIncomingFile} from '../support/incomingFile';
import {pressControl, renderApp} from '../support/renderApp';
import {dumpDatabase} from '../support/testDatabase';

describe('acceptance check 3: duplicate import', () => {
  it('says "Already imported" and changes nothing', async () => {
    const phone = await renderApp();
    const file = createIncomingFile('card.ddd', buildCardFile({days: createDays(28)}));
    await importThroughPicker(phone, [file]);
    await pressControl('Open Dashboard');
    const initialRows = await dumpDatabase(phone.database);

    await importThroughPicker(phone, [file]);

    expect(screen.getByRole('heading', {name: 'Already imported'})).toBeOnTheScreen();
    expect(await dumpDatabase(phone.database)).toEqual(initialRows);
  });
});
