import { codeRequestSchema, fieldErrors, signInSchema } from '@work-permit/rules';
import { useState } from 'react';
import { useDispatch } from 'react-redux';
import auth from '../../api/auth';
import { signIn } from '../../redux/signIn';
import useServerAction from '../server/useServerAction';

/** Signing in by `method`: a mailed 'code', a 'password' or an 'invitation'. `secret` is whichever of them. */
export default function useSignInForm({ firstMethod, firstEmail = '' }) {
  const dispatch = useDispatch();
  const [form, setForm] = useState({ method: firstMethod, email: firstEmail, secret: '', codesSent: 0 });
  const [codesRefused, setCodesRefused] = useState(0);
  const [errors, setErrors] = useState({});
  const action = useServerAction((task) => task(), { quiet: true });

  function change(changes) {
    setForm((current) => ({ ...current, ...changes }));
    setErrors({});
    if (action.error) action.reset();
  }

  function runIfValid(schema, input, task) {
    const found = fieldErrors(schema, input);
    setErrors(found);
    if (Object.keys(found).length === 0) action.run(task);
  }

  function requestCode() {
    runIfValid(codeRequestSchema, form, async () => {
      await auth.requestCode(form.email);
      setForm((current) => ({ ...current, secret: '', codesSent: current.codesSent + 1 }));
    });
  }

  function submit(secret = form.secret) {
    const { email, method } = form;
    const credentials = { email, [method === 'password' ? 'password' : 'code']: secret };
    runIfValid(signInSchema, credentials, () =>
      dispatch(signIn(credentials, { invited: method === 'invitation' })).catch((error) => {
        if (method === 'code' && error.code === 'bad_credentials') {
          setForm((current) => ({ ...current, secret: '' }));
          setCodesRefused((count) => count + 1);
        }
        throw error;
      }),
    );
  }

  return {
    ...form,
    codesRefused,
    emailError: errors.email,
    secretError: errors.password ?? errors.code,
    failure: action.error,
    busy: action.busy,
    setEmail: (email) => change({ email, codesSent: 0 }),
    setSecret: (secret) => change({ secret }),
    setMethod: (method) => change({ method, secret: '', codesSent: 0 }),
    requestCode,
    submit,
  };
}
