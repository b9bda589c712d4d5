import {
  createContext,
  useContext,
  useLayoutEffect,
  useMemo,
  useState,
  useSyncExternalStore,
  type ReactElement,
  type ReactNode,
} from 'react';
import type {View} from 'react-native';
import {createFormState, replaceDefinition, type FormState} from '../../domain/form/formState';
import {decodeVertices} from '../../domain/linearReference';
import {useFormatters} from '../../i18n';
import {selectAlignment, useAppSelector} from '../../redux';
import type {Field, FieldError} from '../../types/api';
import type {RecordForm} from '../../types/entities';
import {createFormStore, type FormStore} from './formStore';
import {usePermissionCheck} from './useCaptureAccess';

export interface FormEnvironment {
  store: FormStore;
  projectId: string;
  /** The view of each mounted input by input name, for scrolling to an error. */
  inputViews: Map<string, View>;
  /** Writes the form to disk now, because the system may end the process behind the camera. */
  flushAutosave: () => Promise<unknown>;
}

const FormContext = createContext<FormEnvironment | null>(null);

interface FormProviderProps {
  environment: FormEnvironment;
  children: ReactNode;
}

export function FormProvider({environment, children}: FormProviderProps): ReactElement {
  usePermissionCheck();
  return <FormContext value={environment}>{children}</FormContext>;
}

export function useFormEnvironment(): FormEnvironment {
  const environment = useContext(FormContext);
  if (!environment) {
    throw new Error('useFormEnvironment requires a FormProvider ancestor');
  }
  return environment;
}

/** `selector` must return a primitive or an object that the state holds, never a new one. */
export function useFormSelector<Value>(selector: (state: FormState) => Value): Value {
  const {store} = useFormEnvironment();
  return useSyncExternalStore(store.subscribe, () => selector(store.getState()));
}

/** Creates the store from `initialForm` once, and keeps its fields and alignment current. */
export function useNewFormStore(
  fields: readonly Field[],
  initialForm: RecordForm,
  serverErrors?: FieldError[],
): FormStore {
  const {locale} = useFormatters();
  const alignment = useAppSelector(state => selectAlignment(state, initialForm.projectId));
  const vertices = useMemo(() => decodeVertices(alignment?.vertices ?? []), [alignment]);
  const [store] = useState(() =>
    createFormStore(createFormState({fields, locale, vertices}, initialForm, serverErrors)),
  );
  useLayoutEffect(
    () => store.update(state => replaceDefinition(state, {fields, locale, vertices})),
    [store, fields, locale, vertices],
  );
  return store;
}
