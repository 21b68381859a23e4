import { DEFAULT_GOAL_ICON, type Goal, goalEndpoints } from '@kaurimi/core/api/goals';
import { findGoalPart } from '@kaurimi/core/rules/goals';
import { convertCoinsToMoney } from '@kaurimi/core/rules/money';
import { StackActions } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';

import { useSchemaForm } from '@/components/form/useSchemaForm';
import { useLocale } from '@/lib/i18n/useLocale';
import { useSubmitAction } from '@/lib/queue/useActionQueue';
import { useFamily } from '@/lib/session/useOverview';
import { useGuardedMutation } from '@/lib/useGuardedMutation';
import { useAppNavigation } from '@/navigation/useAppNavigation';

import {
  createGoalFormSchema,
  createTargetSchema,
  type GoalFormValues,
  type TargetUnit,
} from './goalFormSchema';
import { useGoalPhoto } from './useGoalPhoto';
import { useOrderedGoals } from './useGoals';

/** Edits `goal`, or creates one for `ownerId` when `goal` is undefined. */
export function useGoalForm(goal: Goal | undefined, ownerId: string) {
  const { t, language } = useLocale();
  const { coinRateScaled } = useFamily();
  const navigation = useAppNavigation();
  const submitAction = useSubmitAction();
  const photo = useGoalPhoto();
  const [goalId] = useState(() => goal?.id ?? randomUUID());
  const [targetUnit, setTargetUnit] = useState<TargetUnit>('coins');

  const targetSchema = createTargetSchema(targetUnit, coinRateScaled, language);
  const form = useSchemaForm(createGoalFormSchema(targetSchema), {
    title: goal?.title ?? '',
    icon: goal?.icon ?? DEFAULT_GOAL_ICON,
    target: String(goal?.target ?? ''),
    targetDate: goal?.targetDate ?? null,
    memberId: ownerId,
    sharedWithIds: goal?.parts.map((part) => part.memberId).filter((id) => id !== ownerId) ?? [],
    isStarred: null,
  });
  const { control } = form;
  const [targetText, memberId, starChoice] = useWatch({ control, name: ['target', 'memberId', 'isStarred'] });
  const targetCoins = targetSchema.safeParse(targetText).data;
  const hasActiveStar = useOrderedGoals(memberId).some(
    (openGoal) =>
      openGoal.status === 'active' && findGoalPart(openGoal, memberId)?.isStarred && openGoal.id !== goalId,
  );
  const isStarred = starChoice ?? !hasActiveStar;

  function changeTargetUnit(unit: TargetUnit): void {
    if (unit === targetUnit) return;
    setTargetUnit(unit);
    form.clearErrors('target');
    if (targetCoins === undefined) return;
    form.setValue(
      'target',
      unit === 'coins' ? String(targetCoins) : convertCoinsToMoney(targetCoins, coinRateScaled),
    );
  }

  function submitGoal({ title, icon, target, targetDate, ...values }: GoalFormValues) {
    const sharedWithIds = values.sharedWithIds.filter((id) => id !== memberId);
    const photoId = photo.newPhoto === null ? null : photo.newPhoto?.id;
    const fields = { title, icon, target, targetDate, sharedWithIds, photoId };
    const options = { label: t('goals.queued.save', { title }), photo: photo.newPhoto };
    photo.releasePhoto();
    return goal
      ? submitAction(goalEndpoints.update, { params: { id: goalId }, body: fields }, options)
      : submitAction(goalEndpoints.create, { body: { ...fields, id: goalId, memberId, isStarred } }, options);
  }

  const submission = useGuardedMutation({
    mutationFn: submitGoal,
    onSuccess: () =>
      goal ? navigation.goBack() : navigation.dispatch(StackActions.replace('Goal', { goalId })),
  });

  return {
    control,
    isDirty: form.formState.isDirty || photo.newPhoto !== undefined,
    isStarred,
    photo,
    targetUnit,
    targetCoins,
    changeTargetUnit,
    submission,
    submitForm: form.handleSubmit((values) => submission.mutate(values)),
  };
}

export type GoalFormState = ReturnType<typeof useGoalForm>;
