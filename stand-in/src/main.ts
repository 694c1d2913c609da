import { startStandIn } from './index.ts';

const { url } = await startStandIn({ port: Number(process.env.PORT ?? 0), host: process.env.HOST });

console.log(`The stand-in is not an AI. It answers at ${url}
  PUT  ${url}/control/behaviour   {"mode":"timeout"}, {"firstTokenMs":400,"tokensPerSecond":60}, …
  POST ${url}/control/queue       a list of the same, for one call each
  POST ${url}/control/reset
  GET  ${url}/control/prompts`);
