import { createContext, useMemo, useState } from 'react';
import Dialog from './Dialog';
import ReasonDialog from './ReasonDialog';

export const DialogContext = createContext(null);

/** Offers `confirm` and `askReason`, which resolve to whether the user went ahead. */
export default function DialogProvider({ children }) {
  const [question, setQuestion] = useState(null);
  const [kept, setKept] = useState(null);
  const dialogs = useMemo(() => {
    const ask = (Kind) => (props) => new Promise((resolve) => setQuestion({ Kind, props, resolve }));
    return { confirm: ask(Dialog), askReason: ask(ReasonDialog) };
  }, []);

  const isKept = kept && kept.title === question?.props.title;
  const answer = (wentAhead) => () => {
    setQuestion(null);
    question.resolve(wentAhead);
    if (isKept) setKept(null);
  };
  function stepAside(text) {
    answer(false)();
    setKept({ title: question.props.title, text });
  }
  return (
    <DialogContext value={dialogs}>
      {children}
      {question && (
        <question.Kind
          {...question.props}
          keptText={isKept ? kept.text : undefined}
          onStale={stepAside}
          onConfirm={answer(true)}
          onCancel={answer(false)}
        />
      )}
    </DialogContext>
  );
}
