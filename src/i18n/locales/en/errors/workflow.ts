export const workflowErrors = {};
