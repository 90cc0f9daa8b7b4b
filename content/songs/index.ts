import type { Song } from '../../model/songs/song';
import adiosPuebloDeMiWaychu from './adios-pueblo-de-mi-waychu.json';
import alturasDeWallpacayu from './alturas-de-wallpacayu.json';
import cacharpayaDeYotala from './cacharpaya-de-yotala.json';
import chispazo from './chispazo.json';
import chunguinada from './chunguinada.json';
import dosPalomitas from './dos-palomitas.json';
import elCondorPasa from './el-condor-pasa.json';
import estiloPopularArgentino from './estilo-popular-argentino.json';
import estudioDeBailecito1 from './estudio-de-bailecito-1.json';
import estudioDeBailecito2 from './estudio-de-bailecito-2.json';
import estudioDeCarnavalito1 from './estudio-de-carnavalito-1.json';
import estudioDeChacarera1 from './estudio-de-chacarera-1.json';
import estudioDeChasquido from './estudio-de-chasquido.json';
import estudioDeCueca1 from './estudio-de-cueca-1.json';
import estudioDeDosAcordes from './estudio-de-dos-acordes.json';
import estudioDeHuayno from './estudio-de-huayno.json';
import estudioDeRepique from './estudio-de-repique.json';
import estudioDeRin from './estudio-de-rin.json';
import estudioDeSanjuanito1 from './estudio-de-sanjuanito-1.json';
import estudioDeSaya1 from './estudio-de-saya-1.json';
import estudioDeTinku from './estudio-de-tinku.json';
import estudioDeVidala from './estudio-de-vidala.json';
import estudioDeZamba from './estudio-de-zamba.json';
import hanacpachapCussicuinin from './hanacpachap-cussicuinin.json';
import laGataGolosa from './la-gata-golosa.json';
import laLlorona from './la-llorona.json';
import laLopezPereyra from './la-lopez-pereyra.json';
import laPaloma from './la-paloma.json';
import lasHeladas from './las-heladas.json';
import longuita from './longuita.json';
import munawanqui from './munawanqui.json';
import ojosAzules from './ojos-azules.json';
import quebradaDeHumahuaca from './quebrada-de-humahuaca.json';
import recuerdosDeCalahuayo from './recuerdos-de-calahuayo.json';
import senoraDonaMaria from './senora-dona-maria.json';
import sobreLasOlas from './sobre-las-olas.json';
import zambaDeVargas from './zamba-de-vargas.json';

/** In the order of the list. `npm run content` checks their shape. */
export const SONGS = [
  elCondorPasa,
  ojosAzules,
  dosPalomitas,
  quebradaDeHumahuaca,
  adiosPuebloDeMiWaychu,
  recuerdosDeCalahuayo,
  munawanqui,
  cacharpayaDeYotala,
  alturasDeWallpacayu,
  chunguinada,
  longuita,
  lasHeladas,
  zambaDeVargas,
  laLopezPereyra,
  estiloPopularArgentino,
  laGataGolosa,
  chispazo,
  sobreLasOlas,
  laLlorona,
  laPaloma,
  senoraDonaMaria,
  hanacpachapCussicuinin,
  estudioDeDosAcordes,
  estudioDeHuayno,
  estudioDeRepique,
  estudioDeCarnavalito1,
  estudioDeChasquido,
  estudioDeSaya1,
  estudioDeTinku,
  estudioDeSanjuanito1,
  estudioDeRin,
  estudioDeBailecito1,
  estudioDeBailecito2,
  estudioDeCueca1,
  estudioDeChacarera1,
  estudioDeZamba,
  estudioDeVidala,
] as Song[];
