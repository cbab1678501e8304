import { act, renderHook } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';

import { createScreenServices } from '@/dev/testing/renderApp';
import { AppError } from '@/src/domain/errors';
import { i18n } from '@/src/i18n';

import { useAsyncAction } from '../hooks/useAsyncAction';
import { ServicesContext } from '../providers/ServicesContext';

async function renderAction(action) {
  const services = await createScreenServices();
  const { result } = await renderHook(() => useAsyncAction(action), {
    wrapper: ({ children }) => (
      <ServicesContext value={services}>
        <I18nextProvider i18n={i18n}>{children}</I18nextProvider>
      </ServicesContext>
    ),
  });
  return { result, services };
}

test('a double tap runs the action once', async () => {
  const action = jest.fn(() => Promise.resolve());
  const { result } = await renderAction(action);

  await act(() => {
    result.current.run();
    result.current.run();
  });

  expect(action).toHaveBeenCalledTimes(1);
});

test('an expected error gives its text and no crash report', async () => {
  const error = new AppError('storageFull', 'Disk full', { parameters: { megabytes: 3 } });
  const { result, services } = await renderAction(() => Promise.reject(error));

  await act(() => result.current.run());

  expect(result.current.errorText).toBe('Free space needed: 3 MB.');
  expect(services.crashReporter.errors).toEqual([]);
});

test('an unexpected error goes to the crash reporter', async () => {
  const error = new TypeError('undefined is not a function');
  const { result, services } = await renderAction(() => Promise.reject(error));

  await act(() => result.current.run());

  expect(services.crashReporter.errors).toEqual([error]);
});
