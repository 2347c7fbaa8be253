import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { emailSchema } from '../../api/auth/auth.types';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { FormField } from '../../components/FormField';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import type { ScreenProps } from '../../navigation/types';
import {
  useGetStaffSessionQuery,
  useStartOwnerSessionMutation,
  useStartStaffSessionMutation,
} from '../../store/staffAccount';
import { CodeStep } from './CodeStep';
import { EMAIL_INPUT_PROPS, withErrorMessage } from './signInFields';
import { StepHeading } from './StepHeading';
import { useSignInFlow } from './useSignInFlow';

/** Signs in an owner, or a staff member who has joined before. */
export function SignInScreen({ navigation, route }: ScreenProps<'StaffSignIn'>): ReactNode {
  const { t } = useTranslation();
  const { role } = route.params;
  const { data: session } = useGetStaffSessionQuery();
  const [startOwnerSession] = useStartOwnerSessionMutation();
  const [startStaffSession] = useStartStaffSessionMutation();
  const [isFinished, setIsFinished] = useState(false);
  const flow = useSignInFlow(async () => {
    await (role === 'owner' ? startOwnerSession() : startStaffSession(null)).unwrap();
    setIsFinished(true);
  });
  const form = useForm({
    defaultValues: { email: session?.email ?? '' },
    resolver: zodResolver(
      z.object({ email: withErrorMessage(emailSchema, t('staff.signIn.emailInvalid')) }),
    ),
  });
  const submitForm = form.handleSubmit(({ email }) => flow.submitEmail(email));

  useEffect(() => {
    if (isFinished && navigation.isFocused()) navigation.goBack();
  }, [isFinished, navigation]);

  if (flow.pendingEmail !== null) return <CodeStep title={t('staff.signIn.title')} flow={flow} />;
  // A staff member's queue belongs to their account, so its address cannot change here.
  const isEmailFixed = session?.role === 'staff';
  return (
    <Screen
      header={<StackHeader title={t('staff.signIn.title')} />}
      footer={
        <Button
          label={t('staff.signIn.sendCode')}
          className="flex-1"
          isBusy={flow.isBusy}
          onPress={submitForm}
        />
      }
    >
      <StepHeading
        icon="mail-outline"
        title={t(session ? 'staff.signIn.againTitle' : 'staff.signIn.emailTitle')}
        message={t('staff.signIn.emailMessage')}
      />
      {flow.error !== null && (
        <Banner icon="alert-circle-outline" tone="danger" message={flow.error} />
      )}
      <FormField
        {...EMAIL_INPUT_PROPS}
        control={form.control}
        name="email"
        label={t('staff.signIn.email')}
        readOnly={isEmailFixed}
        autoFocus={!session}
        onSubmitEditing={() => submitForm()}
      />
    </Screen>
  );
}
