import {screen} from '@testing-library/react-native';
import {buildCardFile} from '../support/cardBuilder/buildCardFile';
import {importThroughPicker} from '../support/importFlow';
import {createIncomingFile} from '../support/incomingFile';
import {renderApp} from '../support/renderApp';
import {dumpDatabase} from '../support/testDatabase';
import {TEXT_FILE} from '../transfer/fixtures';

describe('acceptance check 4: rejected file', () => {
  it.each([
    ['an empty app', []],
    ['an app with data', [buildCardFile({})]],
  ])('says "Not a driver card file" and adds nothing to %s', async (_description, cards) => {
    const phone = await renderApp({cards});
    const initialRows = await dumpDatabase(phone.database);

    await importThroughPicker(phone, [createIncomingFile('notes.ddd', TEXT_FILE)]);

    expect(screen.getByRole('heading', {name: 'Not a driver card file'})).toBeOnTheScreen();
    expect(await dumpDatabase(phone.database)).toEqual(initialRows);
  });
});
