import {
  createContext,
  useContext,
  useEffect,
  useState,
  type ReactElement,
  type ReactNode,
  type RefObject,
} from 'react';
import { FormProvider, type FieldValues, type UseFormReturn } from 'react-hook-form';
import type { TextInput } from 'react-native';

type InputRef = RefObject<TextInput | null>;

const FocusOrderContext = createContext<InputRef[]>([]);

/** Adds an input to its form's return-key order. Returns the function that moves on from it. */
export function useFocusOrder(inputRef: InputRef): () => void {
  const inputRefs = useContext(FocusOrderContext);
  useEffect(() => {
    inputRefs.push(inputRef);
    return () => {
      inputRefs.splice(inputRefs.indexOf(inputRef), 1);
    };
  }, [inputRef, inputRefs]);

  return () => {
    const nextInput = inputRefs[inputRefs.indexOf(inputRef) + 1]?.current;
    if (nextInput) {
      nextInput.focus();
    } else {
      inputRef.current?.blur();
    }
  };
}

interface FormProps<Values extends FieldValues> {
  form: UseFormReturn<Values>;
  children: ReactNode;
}

/** Connects the fields inside it to `form`. */
export function Form<Values extends FieldValues>({
  form,
  children,
}: FormProps<Values>): ReactElement {
  const [inputRefs] = useState<InputRef[]>([]);
  return (
    <FormProvider {...form}>
      <FocusOrderContext value={inputRefs}>{children}</FocusOrderContext>
    </FormProvider>
  );
}
