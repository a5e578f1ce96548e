export { PlanChoiceScreen as default } from '@/features/plans/plan-choice-screen';
