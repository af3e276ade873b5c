import type { Language } from '../../src/types/model';

export interface WordList {
  /** Real words, the most frequent first. */
  common: string[];
  /** The parts that rarer words are made of. A repeat makes a part likelier. */
  onsets: string[];
  vowels: string[];
  endings: string[];
  firstNames: string[];
  genres: string[];
}

const list = (words: string) => words.trim().split(/\s+/);

export const WORD_LISTS: Record<Language, WordList> = {
  en: {
    common: list(`
      the and of to a I in was that he it his her you had with for she not at
      but be my on have him is said me which by so this all from they no were
      if would or when what there been one could very an who them we now more
      out do are up their your will little than then some into any well much
      about time know should man did like upon such never only good how before
      other see must am own come down say after think made might being again
      great two can go over too here came old thought himself where our may
      first way has though without went us away day make these young nothing
      long shall back don’t house ever yet take every hand most last eyes its
      life love heart night world mind always face still something people once
      light room door mother father woman friend word soul death truth hope
      it’s home voice moment years morning water silence dream memory book sea
      fear happiness nature reason freedom beautiful remember understand city
      shadow window garden winter summer river stars journey courage sorrow
      strange quiet child fire earth wisdom beauty secret promise tomorrow`),
    onsets: list(`b br c ch cl cr d dr f fl g gr h j k l l m m n p pl pr qu
      r r s s sh sl sp st t t th tr v w wh`),
    vowels: list('a a an ar e e e ea ee en er i i in o o on oo or ou u un'),
    endings: list('e e ed ed ing ing s es er ly y ion ness ful ent able ight'),
    firstNames: list(`Alice Arthur Charlotte Edmund Eleanor Emma George Harriet
      Henry Jane Margaret Oliver Rose Samuel Thomas Zoë`),
    genres: list('Novel Poetry Essay Mystery Fantasy History Memoir Drama'),
  },
  es: {
    common: list(`
      de la que y el en a los se no un las por con una su del lo es me le al
      como más para pero sus había era si yo mi todo ya sin cuando él o te qué
      tan ni ella muy sobre ser así hasta porque vida bien nada dijo entre ha
      donde vez tiempo ojos casa aquel también siempre después hombre día dos
      tenía estaba nos todos noche mundo otra algo ahora nunca mismo fue años
      sólo poco mujer amor alma corazón mano cosas antes aquí tú está hay voz
      padre madre entonces luz muerte verdad tierra palabras nadie quien cada
      hacia mientras decir ver saber querer vivir puerta agua mañana silencio
      sueño memoria libro mar miedo esperanza razón libertad camino ciudad
      sombra ventana jardín invierno verano río estrellas viaje tristeza niño
      fuego cielo belleza secreto olvido soledad pasión canción último jamás
      quizá señor pequeño extraño recuerdo historia destino felicidad ilusión
      árbol pájaro lágrimas música espíritu vergüenza otoño montaña corazones`),
    onsets: list(`b br c c ch cr d d f g gr h j l l ll m m n p p pr qu r r s s
      t t tr v z`),
    vowels: list('a a a al an ar e e e en er es i i ie in o o on or u ue'),
    endings: list(`a a o o as os ado ada aba ando ar er ía ó ación idad eño
      amente ísimo é`),
    firstNames: list(`Álvaro Ana Andrés Begoña Carmen Diego Elena Inés Íñigo
      Joaquín José Lucía María Pilar Ramón Sofía`),
    genres: list('Novela Poesía Ensayo Misterio Fantasía Historia Teatro'),
  },
  pt: {
    common: list(`
      de a que e o não do da um se em os uma com é para as me por no na mais
      ao eu como mas era lhe ele ela dos sua seu à ou foi quando muito sem já
      tudo minha meu nem tinha só também das disse ainda bem ser vida depois
      olhos casa tempo assim nada há dia você tão até pelo pela mesmo homem
      estava coisa sempre agora noite mundo outro nunca isso entre onde anos
      vez mulher amor alma coração mão antes aqui está são voz pai mãe então
      luz morte verdade terra palavras ninguém quem cada porém dizer ver saber
      querer viver porta água manhã silêncio sonho memória livro mar medo céu
      esperança razão liberdade caminho cidade sombra janela jardim inverno
      verão rio estrelas viagem tristeza criança fogo beleza segredo saudade
      solidão paixão canção último talvez senhor pequeno estranho lembrança
      história destino felicidade ilusão árvore pássaro lágrimas música irmão
      espírito consciência outono montanha corações amanhã além ausência avô`),
    onsets: list(`b br c c ch cr d d f g gr j l l m m n p p pr qu r r s s t t
      tr v v x z`),
    vowels: list('a a a al an ar e e ei en er es i i in o o on or ou u'),
    endings: list(`a a o o as os ado ada ava ando ar er ia ou ação ões idade
      inho amente ência ão`),
    firstNames: list(`Afonso Amália Antônio Beatriz Caetano Cecília Conceição
      Estêvão Helena Inês João Lúcia Luís Rita Sebastião Tomé`),
    genres: list('Romance Poesia Ensaio Mistério Fantasia História Crônica'),
  },
};
