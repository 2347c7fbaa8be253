export { createDemoShop, type DemoScenario, type DemoShopOptions } from './createDemoShop';
export { generateShopHistory } from './generateShopHistory';
