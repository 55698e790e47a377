export { COST_PARTS } from './chartLayout';
export { IncompleteCostNotice } from './components/IncompleteCostNotice';
export { LegendSwatch } from './components/LegendSwatch';
export { ProfitTab } from './components/ProfitTab';
export { RemoveButton } from './components/RemoveButton';
