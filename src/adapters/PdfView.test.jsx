import { render } from '@testing-library/react-native';
import Pdf from 'react-native-pdf';

import { PdfView } from './PdfView';

jest.mock('react-native-pdf', () => jest.fn());

test('passes the file URI and the password', () => {
  render(<PdfView uri="file:///original.pdf" password="secret" />);

  expect(Pdf.mock.lastCall[0]).toMatchObject({
    source: { uri: 'file:///original.pdf' },
    password: 'secret',
  });
});
