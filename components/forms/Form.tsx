import {
  createContext,
  useContext,
  useEffect,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
  type RefObject,
} from 'react';
import { FormProvider, useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form';
import type { TextInput, View } from 'react-native';
import { ScrollToFieldContext } from './FieldScrollView';

type InputRef = RefObject<TextInput | null>;

const FocusOrderContext = createContext<InputRef[]>([]);

/** Holds one function for each invalid field, which scrolls to that field. */
const ErrorScrollContext = createContext(new Set<() => void>());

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

/** Returns the ref for a field's outer view, which a refused submit scrolls to if `hasError`. */
export function useErrorScrollTarget(hasError: boolean): RefObject<View | null> {
  const fieldRef = useRef<View>(null);
  const errorScrollers = useContext(ErrorScrollContext);
  const scrollToField = useContext(ScrollToFieldContext);
  useEffect(() => {
    const field = fieldRef.current;
    if (!hasError || !field) {
      return undefined;
    }
    const scrollToError = (): void => scrollToField(field);
    errorScrollers.add(scrollToError);
    return () => {
      errorScrollers.delete(scrollToError);
    };
  }, [errorScrollers, hasError, scrollToField]);
  return fieldRef;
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
  const [errorScrollers] = useState(() => new Set<() => void>());
  const { submitCount } = useFormState({ control: form.control });
  useEffect(() => {
    const [scrollToFirstError] = errorScrollers;
    if (submitCount > 0) {
      scrollToFirstError?.();
    }
  }, [errorScrollers, submitCount]);

  return (
    <FormProvider {...form}>
      <FocusOrderContext value={inputRefs}>
        <ErrorScrollContext value={errorScrollers}>{children}</ErrorScrollContext>
      </FocusOrderContext>
    </FormProvider>
  );
}
