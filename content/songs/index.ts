import type { Song } from '../../model/playback/song';
import adiosPuebloDeAyacucho from './adios-pueblo-de-ayacucho.json';
import cachimboDeTarapaca from './cachimbo-de-tarapaca.json';
import cachuaSerranita from './cachua-serranita.json';
import chullallaSarachamanta from './chullalla-sarachamanta.json';
import cocaQuintucha from './coca-quintucha.json';
import dennosLicenciaSenores from './dennos-licencia-senores.json';
import dosPalomitas from './dos-palomitas.json';
import elCondorPasa from './el-condor-pasa.json';
import estudioDeBailecito1 from './estudio-de-bailecito-1.json';
import estudioDeBailecito2 from './estudio-de-bailecito-2.json';
import estudioDeCarnavalito1 from './estudio-de-carnavalito-1.json';
import estudioDeCarnavalito2 from './estudio-de-carnavalito-2.json';
import estudioDeChacarera1 from './estudio-de-chacarera-1.json';
import estudioDeChacarera2 from './estudio-de-chacarera-2.json';
import estudioDeCueca1 from './estudio-de-cueca-1.json';
import estudioDeCueca2 from './estudio-de-cueca-2.json';
import estudioDeHuayno from './estudio-de-huayno.json';
import estudioDeRin from './estudio-de-rin.json';
import estudioDeSanjuanito1 from './estudio-de-sanjuanito-1.json';
import estudioDeSanjuanito2 from './estudio-de-sanjuanito-2.json';
import estudioDeSaya1 from './estudio-de-saya-1.json';
import estudioDeSaya2 from './estudio-de-saya-2.json';
import estudioDeTinku from './estudio-de-tinku.json';
import estudioDeVals from './estudio-de-vals.json';
import estudioDeZamba from './estudio-de-zamba.json';
import huachiTorito from './huachi-torito.json';
import la7DeAbril from './la-7-de-abril.json';
import laGataGolosa from './la-gata-golosa.json';
import laVicunita from './la-vicunita.json';
import leonilde from './leonilde.json';
import manchayPuytu from './manchay-puytu.json';
import maukaZapatoy from './mauka-zapatoy.json';
import ojosAzules from './ojos-azules.json';
import reirLlorando from './reir-llorando.json';
import sobreLasOlas from './sobre-las-olas.json';
import vidalita from './vidalita.json';
import zambaDeVargas from './zamba-de-vargas.json';

/** In the order of the list. `npm run content` checks their shape. */
export const SONGS = [
  elCondorPasa,
  ojosAzules,
  adiosPuebloDeAyacucho,
  cocaQuintucha,
  maukaZapatoy,
  chullallaSarachamanta,
  huachiTorito,
  laVicunita,
  dosPalomitas,
  manchayPuytu,
  cachuaSerranita,
  dennosLicenciaSenores,
  zambaDeVargas,
  la7DeAbril,
  cachimboDeTarapaca,
  reirLlorando,
  leonilde,
  laGataGolosa,
  vidalita,
  sobreLasOlas,
  estudioDeHuayno,
  estudioDeCarnavalito1,
  estudioDeCarnavalito2,
  estudioDeSaya1,
  estudioDeSaya2,
  estudioDeTinku,
  estudioDeCueca1,
  estudioDeCueca2,
  estudioDeBailecito1,
  estudioDeBailecito2,
  estudioDeChacarera1,
  estudioDeChacarera2,
  estudioDeSanjuanito1,
  estudioDeSanjuanito2,
  estudioDeRin,
  estudioDeZamba,
  estudioDeVals,
] as Song[];
