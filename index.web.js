import './dev/browserEntry';
