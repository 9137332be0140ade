import type {Wording} from './wording';

export const tr: Wording = label => ({
  start: {
    title: 'İlk adımlar',
    paragraphs: [
      `Müşteri listesindeki ${label('setUp.title')} kartıyla başlayın. Yazdıklarınız iş dökümlerinde, ekstrelerde ve hatırlatmalarda yer alır. Sonradan ${label('common.tabs.settings', 'settings.business.title')} ile ${label('howToPay.settings.title')} bölümlerinden değiştirebilirsiniz.`,
      'Ülkeyi kontrol edin; telefon numaraları ona göre okunur. Vade, yeni bir işin ne zaman ödeneceğini belirler. Vadesi olmayan borç gecikmiş sayılmaz.',
      `Müşterilerinizi ekleyin ve defterinizde yazan tutarı ${label('customers.field.opening')} alanına girin.`,
    ],
  },
  importing: {
    title: 'Müşterileri aktarma',
    paragraphs: [
      `Telefonda ${label('contacts.title')}, müşteri listesindeki ⋮ menüsündedir. Kişileri işaretleyin, sonra her birinin borcunu yazın.`,
      `${label('settings.import')}, Excel ya da CSV dosyasını veya yapıştırdığınız hücreleri okur. Tahminlerini düzeltebilir, kaydetmeden önce toplamı görürsünüz. Defterde zaten olanlar eklenmez.`,
      `Biri defterde iki kez varsa kalacak olanı düzenleyin ve ${label('customers.merge.action')} seçeneğini kullanın.`,
    ],
  },
  customer: {
    title: 'Kimin ne borcu var?',
    paragraphs: [
      'Arama; müşteriyi adından, telefonundan, adresinden, notlarından ya da yaptığınız işten bulur.',
      `Müşterinin sayfası bakiyeyle başlar. Telefonda ${label('customers.tabs.all')} sekmesi defter sayfasıdır: işler ve ödemeler, her birinden sonraki bakiyeyle bir arada. ${label('customers.tabs.jobs')}, ${label('customers.tabs.payments')} ve ${label('customers.tabs.installments')} yalnızca o türü, düğmeleriyle birlikte gösterir.`,
    ],
  },
  jobs: {
    title: 'İş yazma',
    paragraphs: [
      `Müşteriyi açıp ${label('jobs.add')} düğmesine basın. İsterseniz fotoğraf ekleyin ya da ${label('jobs.lines.addFirst')} seçeneğini kullanın: kalemlerin toplamı işin tutarı olur.`,
      `Parayı hemen aldıysanız ${label('jobs.paidNow.title')} altında ${label('jobs.paidNow.choice.full')} ya da ${label('jobs.paidNow.choice.part')} seçeneğini işaretleyin.`,
      `İş dökümünü göndermek için ${label('customers.tabs.jobs')} sekmesinde işin üzerindeki ${label('bill.short')} düğmesine basın.`,
    ],
  },
  payments: {
    title: 'Ödeme alma',
    paragraphs: [
      `Müşteriyi açıp ${label('payments.add')} düğmesine basın. Kısmi ödemede önerilen tutarın üzerine yazın. Tek bir iş ya da taksit için onun ${label('installments.markPaid')} düğmesini kullanın.`,
      `${label('customers.tabs.payments')} sekmesindeki ${label('payments.receipt')} düğmesi numaralı makbuz verir.`,
      `${label('payments.whoPaid.title')} bütün borçluları listeler; banka hareketlerinize bakarak işaretlersiniz. Telefonda müşteri listesindeki ⋮ menüsündedir.`,
      `İndirim yapmak ya da alacaktan vazgeçmek için ${label('payments.addWriteOff')}, geri verdiğiniz para için ${label('jobs.addRefund')} kullanılır. Telefonda ikisi de ${label('common.more')} altındadır.`,
    ],
  },
  installments: {
    title: 'Taksitler',
    paragraphs: [
      `Müşterinin sayfasında ${label('installments.split')} seçeneğini açın. İşleri işaretleyin, taksit sayısını ve ilk vadeyi belirleyin.`,
      'Plan borcu değil, yalnızca vadeleri değiştirir. Yeniden planlamak için aynı işleri tekrar taksitlendirin.',
    ],
  },
  visits: {
    title: 'Ziyaretler ve düzenli işler',
    paragraphs: [
      `Müşterinin sayfasında ${label('visits.book')} tek bir ziyaret, ${label('visits.regular.add')} ise tekrarlanan ziyaretler içindir. Telefonda ${label('customers.shortAction.visit')} ve ${label('common.more', 'visits.regular.newTitle')} kullanılır. Ziyareti yapıldı diye işaretlemeden borç yazılmaz.`,
      `Günün listesinde ${label('dayList.action.done')}, düzenli işi borca yazar ve sonraki ziyareti planlar. ${label('dayList.action.paid')} ödemeyi de kaydeder. ${label('dayList.action.skipped')} yalnızca sonraki ziyareti planlar. Kaçan ziyaretler bugünün listesinin başında durur.`,
      'Ziyaret ve vade hatırlatmaları için telefonda bildirimlere izin verin.',
    ],
  },
  gettingPaid: {
    title: 'Borç hatırlatma',
    paragraphs: [
      `Müşterinin sayfasındaki ${label('messages.channels.whatsapp')}, borcu ve nasıl ödeneceğini yazan bir mesaj açar. SMS ya da e-postayla da gönderebilirsiniz. Siz göndermeden hiçbir şey gitmez.`,
      `Geciken herkes için listede ${label('customers.filter.overdue')} filtresini seçip hatırlatmayı oradan başlatın. Mesajlar sırayla açılır: gönderip geri dönün.`,
      `${label('statement.action')} bütün geçmişi verir. ${label('statementLink.title')} ise süresi dolana ya da siz durdurana kadar, bağlantı kimdeyse ona güncel bakiyeyi gösterir.`,
      `Mesajları ${label('messages.templates.title')} bölümünde kendi sözlerinizle yazabilirsiniz.`,
    ],
  },
  reports: {
    title: 'Raporlar ve muhasebe',
    paragraphs: [
      `${label('common.tabs.reports')}, bir dönemde yapılan işi, tahsilatı ve en çok borcu olanları gösterir. Dönemin iş ve ödemelerini Excel ile açılan bir CSV dosyasına aktarır.`,
    ],
  },
  mistakes: {
    title: 'Yanlışı düzeltme',
    paragraphs: [
      'Düzeltmek ya da silmek için işi veya ödemeyi açın.',
      `Sildikten sonra ${label('common.undo')} düğmesine basın ya da daha sonra ${label('common.tabs.settings', 'settings.recentlyDeleted')} bölümünden geri getirin.`,
      `${label('common.tabs.activity')}, hangi cihazın neyi değiştirdiğini önceki ve sonraki hâliyle gösterir. Silinen bir müşteriyi oradaki satırından da geri getirebilirsiniz.`,
    ],
  },
  offline: {
    title: 'İnternet yokken çalışma',
    paragraphs: [
      'Çalışmaya devam edin. Kayıtlar bu cihazda saklanır; uygulama açıkken bağlantı gelince gönderilir.',
      `${label('sync.status.synced')} yazıyorsa her şey gönderilmiştir. Bekleyenleri görmek için ona ya da ${label('sync.status.offline')} yazısına basın. Çıkış yaparsanız gönderilmeyenler silinir.`,
    ],
  },
  devices: {
    title: 'Ekip, yeni ya da kayıp telefon',
    paragraphs: [
      `Ekip tek hesap kullanır: her telefonda giriş yapın. Bilgisayardan gireceğiniz adres telefonda ${label('common.tabs.settings', 'data.webPanel')} satırında yazar. Ortak bilgisayarda çıkış yapmayı unutmayın.`,
      `Kimin ne yazdığını ve parayı kimin aldığını görmek için her telefona ${label('common.tabs.settings', 'account.devices.title')} bölümünden ad verin.`,
      `Telefon değiştirmeden önce eskisinde ${label('sync.status.synced')} yazmasını bekleyin.`,
      `Telefon kaybolursa ya da biri işten ayrılırsa önce ${label('account.devices.title')} bölümünden o telefonun oturumunu kapatın, sonra şifreyi değiştirin. O telefon yeniden bağlandığında defteri siler.`,
    ],
  },
  backup: {
    title: 'Yedekler',
    paragraphs: [
      `${label('data.backup')}, fotoğraflar dışında her şeyi tek dosyada verir.`,
      `${label('backup.restore.title')} için bağlantı gerekir; önce neyin değişeceğini görürsünüz. ${label('backup.modes.merge')} eksikleri ekler. ${label('backup.modes.replace')} defteri bütün cihazlarınızda eski hâline döndürür.`,
    ],
  },
});
