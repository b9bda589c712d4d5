import {
  createContext,
  useCallback,
  useContext,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import {Dialog, type DialogOptions} from './Dialog';

type Confirm = (options: DialogOptions) => Promise<boolean>;

interface ConfirmRequest {
  options: DialogOptions;
  resolve: (isConfirmed: boolean) => void;
}

const ConfirmContext = createContext<Confirm | null>(null);

export function ConfirmProvider({children}: {children: ReactNode}): ReactElement {
  const [request, setRequest] = useState<ConfirmRequest | null>(null);
  const confirm = useCallback<Confirm>(
    options => new Promise(resolve => setRequest({options, resolve})),
    [],
  );
  const settleRequest = (isConfirmed: boolean) => {
    setRequest(null);
    request?.resolve(isConfirmed);
  };
  return (
    <ConfirmContext value={confirm}>
      {children}
      {request && (
        <Dialog
          visible
          {...request.options}
          onConfirm={() => settleRequest(true)}
          onCancel={() => settleRequest(false)}
        />
      )}
    </ConfirmContext>
  );
}

/** Returns a function that opens a dialog and resolves to whether the user confirmed it. */
export function useConfirm(): Confirm {
  const confirm = useContext(ConfirmContext);
  if (!confirm) {
    throw new Error('useConfirm must be called inside a ConfirmProvider.');
  }
  return confirm;
}
