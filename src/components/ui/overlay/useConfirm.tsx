import {useCallback} from 'react';
import {Keyboard} from 'react-native';
import {DialogPanel, type DialogOptions} from './Dialog';
import {createOverlayKey, useOverlayRegistry} from './OverlayHost';

/** Returns a function that opens a dialog and resolves to whether the user confirmed it. */
export function useConfirm(): (options: DialogOptions) => Promise<boolean> {
  const registry = useOverlayRegistry();
  return useCallback(
    options =>
      new Promise(resolve => {
        const key = createOverlayKey();
        const settle = (isConfirmed: boolean) => {
          registry.hide(key);
          resolve(isConfirmed);
        };
        const cancel = () => settle(false);
        Keyboard.dismiss();
        registry.show(key, {
          placement: 'center',
          label: options.title,
          onClose: cancel,
          children: <DialogPanel {...options} onConfirm={() => settle(true)} onCancel={cancel} />,
        });
      }),
    [registry],
  );
}
