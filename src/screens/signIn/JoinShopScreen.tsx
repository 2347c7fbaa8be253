import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { z } from 'zod';

import { emailSchema } from '../../api/auth/auth.types';
import { inviteCodeSchema } from '../../api/staff/staff.types';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { FormField } from '../../components/FormField';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import { TextButton } from '../../components/TextButton';
import { createRequiredTextSchema } from '../../domain/inputSchemas';
import { MAX_NAME_LENGTH } from '../../domain/limits';
import { useInputContext } from '../../hooks/useInputContext';
import type { ScreenProps } from '../../navigation/types';
import { useStartStaffSessionMutation } from '../../store/staffAccount';
import { CodeStep } from './CodeStep';
import { ServerGate } from './ServerGate';
import { EMAIL_INPUT_PROPS, withErrorMessage } from './signInFields';
import { StepHeading } from './StepHeading';
import { useSignInFlow } from './useSignInFlow';

export function JoinShopScreen({ navigation }: ScreenProps<'JoinShop'>): ReactNode {
  const { t } = useTranslation();
  const schema = z.object({
    code: withErrorMessage(inviteCodeSchema, t('staff.join.inviteCodeInvalid')),
    displayName: createRequiredTextSchema(useInputContext(), MAX_NAME_LENGTH),
    email: withErrorMessage(emailSchema, t('staff.signIn.emailInvalid')),
  });
  const { control, getValues, handleSubmit, setFocus } = useForm({
    defaultValues: { code: '', displayName: '', email: '' },
    resolver: zodResolver(schema),
  });
  const [startStaffSession] = useStartStaffSessionMutation();
  const flow = useSignInFlow(() => {
    const { code, displayName } = schema.parse(getValues());
    return startStaffSession({ code, displayName }).unwrap();
  });
  const submitForm = handleSubmit(({ email }) => flow.submitEmail(email));

  const title = t('staff.join.title');
  if (flow.pendingEmail !== null) return <CodeStep title={title} flow={flow} />;
  return (
    <ServerGate title={title}>
      <Screen
        header={<StackHeader title={title} />}
        footer={
          <Button
            label={t('staff.join.submit')}
            className="flex-1"
            isBusy={flow.isBusy}
            onPress={submitForm}
          />
        }
      >
        <StepHeading
          icon="people-outline"
          title={t('staff.join.heading')}
          message={t('staff.join.message')}
        />
        {flow.error !== null && (
          <Banner icon="alert-circle-outline" tone="danger" message={flow.error} />
        )}
        <FormField
          control={control}
          name="code"
          label={t('staff.join.inviteCode')}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          // Telex would turn pairs such as "AS" or "DD" into accented letters.
          keyboardType={Platform.OS === 'ios' ? 'ascii-capable' : 'visible-password'}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus('displayName')}
        />
        <FormField
          control={control}
          name="displayName"
          label={t('staff.join.name')}
          hint={t('staff.join.nameHint')}
          autoCapitalize="words"
          autoComplete="name"
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus('email')}
        />
        <FormField
          {...EMAIL_INPUT_PROPS}
          control={control}
          name="email"
          label={t('staff.signIn.email')}
          hint={t('staff.join.emailHint')}
          onSubmitEditing={() => submitForm()}
        />
        <TextButton
          label={t('staff.join.returning')}
          onPress={() => navigation.navigate('StaffSignIn', { role: 'staff' })}
        />
      </Screen>
    </ServerGate>
  );
}
