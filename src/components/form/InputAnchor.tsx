import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {useFormEnvironment} from './FormContext';

/** Registers where an input is, so that the form can scroll to its error. */
export function InputAnchor({name, children}: {name: string; children: ReactNode}): ReactElement {
  const {inputViews} = useFormEnvironment();
  function registerView(view: View | null) {
    if (view) {
      inputViews.set(name, view);
    } else {
      inputViews.delete(name);
    }
  }
  return (
    <View ref={registerView} collapsable={false}>
      {children}
    </View>
  );
}
