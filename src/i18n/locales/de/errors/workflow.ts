import type { workflowErrors as english } from '../../en/errors/workflow';

export const workflowErrors: typeof english = {};
