import {
  createNavigationContainerRef,
  NavigationContainer,
  StackActions,
  type NavigationContainerRef,
} from '@react-navigation/native';
import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {Fragment} from 'react';
import {I18nextProvider} from 'react-i18next';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {Provider} from 'react-redux';
import {ToastProvider} from '../../src/components/ui';
import {createI18n} from '../../src/i18n';
import {RootNavigator} from '../../src/navigation/RootNavigator';
import {PlatformProvider} from '../../src/platform';
import {publishTemplate, selectRecords} from '../../src/redux';
import {ErrorBoundary} from '../../src/screens/startup/ErrorBoundary';
import type {ProjectRecord} from '../../src/types/entities';
import type {RootStackParamList} from '../../src/types/navigation';
import {fakeComponents, fakeConfig} from '../fakes/memory/services';
import type {FieldDefinition} from '../seed/projects';
import {project, template} from './fixtures';
import type {TestApp} from './TestApp';

const AUTOSAVE_WAIT_MS = 1000;

/** Gives the fixture template a new version. The app must be offline. */
export async function publishFields(app: TestApp, definitions: FieldDefinition[]): Promise<void> {
  const fields = definitions.map((field, order) => ({required: false, ...field, order}));
  await app.dispatch(publishTemplate({templateId: template.id, fields}));
}

interface RenderOptions {
  hasMapsKey?: boolean;
  /** Off by default, so that a render error fails the test with its own message. */
  hasErrorBoundary?: boolean;
}

/** Renders the app's navigator at the project list. */
export function renderNavigator(
  app: TestApp,
  {hasMapsKey = true, hasErrorBoundary = false}: RenderOptions = {},
): NavigationContainerRef<RootStackParamList> {
  const Boundary = hasErrorBoundary ? ErrorBoundary : Fragment;
  const navigation = createNavigationContainerRef<RootStackParamList>();
  const services = {...app.device, ...fakeComponents};
  render(
    <PlatformProvider services={services} config={{...fakeConfig, hasMapsKey}}>
      <Provider store={app.store}>
        <I18nextProvider i18n={createI18n('en')}>
          <ToastProvider>
            <Boundary>
              <NavigationContainer ref={navigation}>
                <GestureHandlerRootView>
                  <RootNavigator isSignedIn />
                </GestureHandlerRootView>
              </NavigationContainer>
            </Boundary>
          </ToastProvider>
        </I18nextProvider>
      </Provider>
    </PlatformProvider>,
  );
  return navigation;
}

/** Renders the app's navigator with the screen `name` on top. */
export async function renderScreen<Name extends keyof RootStackParamList>(
  app: TestApp,
  name: Name,
  params: RootStackParamList[Name],
  options?: RenderOptions,
): Promise<void> {
  const navigation = renderNavigator(app, options);
  await runAction(app, () => navigation.dispatch(StackActions.push(name, params)));
}

/** Renders the form of `recordId`, else of a new record. */
export function renderRecordForm(
  app: TestApp,
  recordId?: string,
  options?: RenderOptions,
): Promise<void> {
  const target = recordId ? {recordId} : {templateId: template.id};
  return renderScreen(app, 'RecordForm', {projectId: project.id, ...target}, options);
}

/** Runs `action` and everything that follows it without a timer. */
export async function runAction(app: TestApp, action: () => void): Promise<void> {
  await act(async () => {
    action();
  });
  await act(() => app.advance(0));
}

export function pressControl(app: TestApp, name: string | RegExp, role = 'button'): Promise<void> {
  const control = screen.getByRole(role, {name});
  return runAction(app, () => fireEvent.press(control));
}

export function typeText(label: string, text: string): void {
  fireEvent.changeText(screen.getByLabelText(label), text);
}

export function waitForAutosave(app: TestApp): Promise<void> {
  return act(() => app.advance(AUTOSAVE_WAIT_MS));
}

/** Ends the process with no chance to save, and starts it again without a screen. */
export async function killAndRestart(app: TestApp): Promise<void> {
  act(() => app.kill());
  screen.unmount();
  await app.restart();
}

export function listRecords(app: TestApp): readonly ProjectRecord[] {
  return selectRecords(app.state, project.id);
}
